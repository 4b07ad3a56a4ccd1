// What players do, step by step on the screens.

export const PASSWORD = 'a long rally';

export const atHome = phone => phone.role('button', 'Record match').waitFor();

export const submitSignIn = async (phone, { email, password = PASSWORD }) => {
  await phone.type('E-mail', email);
  await phone.type('Password', password);
  await phone.tap(phone.role('button', 'Sign in'));
};

export const signIn = async (phone, player) => {
  await submitSignIn(phone, player);
  await atHome(phone);
};

export const chooseCountry = async (phone, country) => {
  await phone.tap(/^Country:/);
  await phone.type('Search countries', country);
  await phone.tap(country);
};

export const createAccount = async (phone, email) => {
  await phone.tap('Sign up');
  await phone.type('E-mail', email);
  await phone.type('Password', PASSWORD);
  await phone.tap('Create account');
};

export const signUp = async (phone, { email, name, country = 'United Kingdom' }) => {
  await createAccount(phone, email);
  await phone.type('Display name', name);
  await chooseCountry(phone, country);
  await phone.tap('Save profile');
  await atHome(phone);
};

export const chooseOpponent = async (phone, name) => {
  await phone.tap(/^(Choose opponent|Opponent:)/);
  await phone.type('Search players by name', name);
  await phone.tap(phone.page.getByRole('dialog').getByRole('button', { name }).first());
};

export const chooseGuest = async (phone, name) => {
  await phone.tap(/^(Choose opponent|Opponent:)/);
  await phone.tap('Not on the app');
  await phone.type('Their name', name);
  await phone.tap('Use this name');
};

export const chooseVenue = async (phone, name) => {
  await phone.tap(/^Venue:/);
  await phone.type('Search by name or city', name);
  await phone.tap(phone.page.getByRole('dialog').getByRole('button', { name }).first());
};

export const addVenue = async (phone, { name, city }) => {
  await phone.tap(/^Venue:/);
  await phone.tap('Venue not listed');
  await phone.type('Name', name);
  await phone.type('City', city);
  await phone.tap('Save venue');
  await phone.control(`Venue: ${name}, ${city}`).waitFor();
};

export const typeDate = async (phone, typed) => {
  await phone.tap(/^Date:/);
  await phone.type('Type a date', typed);
  await phone.tap(/^Use /);
};

/** Sets any score with the steppers. */
export const stepScore = async (phone, mine, theirs) => {
  for (const [side, wanted] of [
    ['My games', mine],
    ['Their games', theirs],
  ]) {
    const shown = Number((await phone.role('group', side).innerText()).match(/\d/)[0]);
    for (let step = 0; step < Math.abs(wanted - shown); step += 1) {
      await phone.tap(`${side}: one ${wanted > shown ? 'more' : 'fewer'}`);
    }
  }
};

export const goBack = phone => phone.tap('Back');

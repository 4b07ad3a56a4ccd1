import { clearSecret, readSecret, saveSecret } from './secrets';

const TOKEN = 'token';
const RETIRED = 'retired-tokens';

export const readToken = () => readSecret(TOKEN);

export const saveToken = token => saveSecret(TOKEN, token);

export const clearToken = () => clearSecret(TOKEN);

export const readRetiredTokens = async () => (await readSecret(RETIRED))?.split(' ') ?? [];

export const saveRetiredTokens = tokens =>
  tokens.length > 0 ? saveSecret(RETIRED, tokens.join(' ')) : clearSecret(RETIRED);

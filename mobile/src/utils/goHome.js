/** Closes every screen over the tabs, and turns to Home from whichever tab was beneath. */
export const goHome = navigation => navigation.popTo('Tabs', { screen: 'Home' });

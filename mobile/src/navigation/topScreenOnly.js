const CLOSING = ['GO_BACK', 'POP', 'POP_TO', 'POP_TO_TOP', 'REPLACE'];

/**
 * Amends a stack's router, so that only the screen on top can close screens. A slow request that
 * ends after the player has moved on then leaves them where they are.
 */
export const topScreenOnly = router => ({
  getStateForAction: (state, action, options) => {
    const late = Boolean(action.source) && action.source !== state.routes[state.index].key;
    // With one screen there is nothing to close, and `canGoBack` has to hear that.
    if (late && state.index > 0 && CLOSING.includes(action.type)) return state;
    return router.getStateForAction(state, action, options);
  },
});

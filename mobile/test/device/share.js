import { device } from './device';

export const share = {
  default: {
    open: async ({ failOnCancel = true, ...content }) => {
      if (!device.cancelsSharing) device.shared.push(content);
      else if (failOnCancel) throw new Error('User did not share');
      return { success: !device.cancelsSharing };
    },
  },
};

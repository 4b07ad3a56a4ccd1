import { device } from './device';

// The native half of Android's date dialog. On iOS the picker is a view, which needs no fake.
export const dateDialog = {
  default: {
    open: options =>
      new Promise(resolve => {
        const close = result => {
          device.dateDialog = null;
          resolve(result);
        };
        device.dateDialog = {
          options,
          choose: day =>
            close({ action: 'dateSetAction', timestamp: new Date(`${day}T12:00`).getTime() }),
          cancel: () => close({ action: 'dismissedAction' }),
        };
      }),
    dismiss: async () => {
      device.dateDialog = null;
    },
  },
};

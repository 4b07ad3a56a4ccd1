import { device } from './device';

const OPERATION_CANCELED = 'OPERATION_CANCELED';

export const documentPicker = {
  errorCodes: { OPERATION_CANCELED },
  pick: async () => {
    if (!device.document) throw Object.assign(new Error('Cancelled'), { code: OPERATION_CANCELED });
    const { name, bytes } = device.document;
    const uri = `picked://${name}`;
    device.files.set(uri, bytes);
    return [{ uri, name, size: bytes.length }];
  },
};

import * as Keychain from 'react-native-keychain';

const service = 'vehicle-savings.session';

export const tokenVault = {
  async read(): Promise<string | null> {
    const saved = await Keychain.getGenericPassword({service});
    return saved ? saved.password : null;
  },
  async write(token: string): Promise<void> {
    await Keychain.setGenericPassword('session', token, {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async erase(): Promise<void> {
    await Keychain.resetGenericPassword({service});
  },
};

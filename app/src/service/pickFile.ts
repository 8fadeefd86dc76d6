import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';

export interface PickedFile {
  name: string;
  /** In bytes, where the phone knows it before reading. */
  size: number | null;
  read(): Promise<Uint8Array>;
}

/** Opens the phone's file picker. Resolves to nothing if it is dismissed. */
export async function pickFile(): Promise<PickedFile | undefined> {
  try {
    // Mail and cloud apps label CSV files with all sorts of types, and a filter would grey them out.
    const [{uri, name, size}] = await pick({type: types.allFiles});
    return {
      name: name ?? '',
      size,
      read: async () => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED)
      return undefined;
    throw error;
  }
}

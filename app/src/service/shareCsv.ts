import {Platform} from 'react-native';
import Share from 'react-native-share';

// Hermes has it, and React Native's types do not say so.
declare function btoa(binary: string): string;

function utf8Base64(text: string): string {
  return btoa(
    encodeURIComponent(text).replace(/%(..)/g, (_, hex: string) =>
      String.fromCharCode(parseInt(hex, 16)),
    ),
  );
}

/** Offers the text as `<name>.csv` in the phone's share sheet. */
export async function shareCsv(name: string, text: string): Promise<void> {
  await Share.open({
    url: `data:text/csv;base64,${utf8Base64(text)}`,
    type: 'text/csv',
    // Android adds the extension itself, and can share only from the internal cache.
    filename: Platform.OS === 'android' ? name : `${name}.csv`,
    useInternalStorage: true,
    failOnCancel: false,
  });
}

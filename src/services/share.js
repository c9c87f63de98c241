import { encode as encodeBase64 } from 'js-base64';
import Share from 'react-native-share';

/** Resolves to false when the user dismisses the sheet. */
async function openShareSheet(options) {
  const result = await Share.open({ ...options, failOnCancel: false });
  return result.success;
}

export const share = {
  shareMessage: ({ title, message }) => openShareSheet({ title, subject: title, message }),

  // `urls` and `filenames` keep fileName as given. With `url`, Android appends a second extension.
  shareTextFile: ({ fileName, mimeType, text }) =>
    openShareSheet({
      urls: [`data:${mimeType};base64,${encodeBase64(text)}`],
      filenames: [fileName],
      type: mimeType,
      useInternalStorage: true,
    }),
};

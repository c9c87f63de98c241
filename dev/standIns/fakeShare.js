import Clipboard from '@react-native-clipboard/clipboard';

// End-to-end tests read window.sharedItems in place of the system share sheet.
window.sharedItems = [];

export const fakeShare = {
  async shareMessage({ title, message }) {
    window.sharedItems.push({ title, message });
    Clipboard.setString(message);
    return true;
  },

  async shareTextFile({ fileName, mimeType, text }) {
    window.sharedItems.push({ fileName, mimeType, text });
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    return true;
  },
};

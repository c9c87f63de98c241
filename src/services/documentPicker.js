import { errorCodes, pick, types } from '@react-native-documents/picker';

// Android reports a CSV file that Excel saved as types.xls.
const SPREADSHEET_TYPES = [types.csv, types.xlsx, types.xls, types.plainText];

export const documentPicker = {
  /** Resolves to null when the user cancels. */
  async pickSpreadsheet() {
    try {
      const [{ uri, name, size }] = await pick({ type: SPREADSHEET_TYPES });
      return { name, size, formDataPart: { uri, name, type: 'application/octet-stream' } };
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};

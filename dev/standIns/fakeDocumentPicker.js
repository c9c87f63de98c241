export const fakeDocumentPicker = {
  pickSpreadsheet() {
    return new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = '.csv,.xlsx,.xls,.txt';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const [file] = input.files;
        resolve({ name: file.name, size: file.size, formDataPart: file });
      };
      input.click();
    });
  },
};

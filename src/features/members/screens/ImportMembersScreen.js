import { useState } from 'react';

import { useDiscardGuard } from '../../../components';
import { ImportPreviewStep } from '../components/ImportPreviewStep';
import { ImportResultStep } from '../components/ImportResultStep';
import { ImportSourceStep } from '../components/ImportSourceStep';

/** The three steps share one route, because a picked file is not a serializable route parameter. */
export function ImportMembersScreen({ route }) {
  const { clubId } = route.params;
  const [pastedText, setPastedText] = useState('');
  const [previewedList, setPreviewedList] = useState(null);
  const [result, setResult] = useState(null);
  useDiscardGuard(!result && (previewedList !== null || pastedText.trim() !== ''));

  if (result) {
    return <ImportResultStep clubId={clubId} result={result} />;
  }
  if (previewedList) {
    return (
      <ImportPreviewStep
        clubId={clubId}
        {...previewedList}
        onChangeList={() => setPreviewedList(null)}
        onImported={setResult}
      />
    );
  }
  return (
    <ImportSourceStep
      clubId={clubId}
      pastedText={pastedText}
      onChangePastedText={setPastedText}
      onPreviewed={setPreviewedList}
    />
  );
}

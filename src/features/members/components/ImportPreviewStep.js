import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Column,
  ListGroup,
  ListRow,
  Screen,
  StatStrip,
  TextLink,
  useHaptics,
} from '../../../components';
import { useSubmit } from '../../../hooks';
import { formatNumber } from '../../../utils';
import { useImportMembersMutation } from '../api';
import { useImportSelections } from '../useImportSelections';
import { ImportPreviewList } from './ImportPreviewList';

export function ImportPreviewStep({ clubId, source, preview, onChangeList, onImported }) {
  const { t } = useTranslation('members', { keyPrefix: 'import' });
  const { triggerSuccess } = useHaptics();
  const [importMembers] = useImportMembersMutation();
  const { rows, sheetName } = preview;
  const selections = useImportSelections(rows);
  const registrationCount = selections.additionCount + selections.invitationCount;

  const { submit, isPending } = useSubmit(async () => {
    const request = { clubId, source, selections: selections.listSelections() };
    const result = await importMembers(request).unwrap();
    triggerSuccess();
    onImported(result);
  });

  return (
    <Screen
      title={t('previewTitle')}
      isScrollable={false}
      footer={
        <Button
          label={t('submit', { count: registrationCount })}
          isPending={isPending}
          onPress={submit}
        />
      }
    >
      <ImportPreviewList
        rows={rows}
        selections={selections}
        header={
          <Column>
            <ListGroup>
              <ListRow
                icon="file-table-outline"
                title={source.file?.name ?? t('pastedList')}
                subtitle={t('rowCount', { count: rows.length })}
                action={<TextLink label={t('changeList')} onPress={onChangeList} />}
              />
            </ListGroup>
            {sheetName !== null && <Banner tone="warning" message={t('oneSheet', { sheetName })} />}
            <StatStrip
              items={[
                { label: t('toAdd'), value: formatNumber(selections.additionCount) },
                { label: t('toInvite'), value: formatNumber(selections.invitationCount) },
                { label: t('skipped'), value: formatNumber(rows.length - registrationCount) },
              ]}
            />
          </Column>
        }
      />
    </Screen>
  );
}

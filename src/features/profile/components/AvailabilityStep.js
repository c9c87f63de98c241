import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormField,
  IconButton,
  ListGroup,
  ListRow,
  SectionLabel,
  useField,
} from '../../../components';
import { formatWeekday } from '../../../utils';
import {
  addBlock,
  formatAvailabilityBlock,
  formatBlockTimes,
  MAX_BLOCK_COUNT,
  subtractBlock,
} from '../availability';
import { AvailabilityGrid } from './AvailabilityGrid';
import { ExactTimesSheet } from './ExactTimesSheet';

const NEW_BLOCK = { day: 1, start: '19:00', end: '21:00' };

export function AvailabilityStep({ form: { control } }) {
  const { t } = useTranslation('profile');
  const { field, error } = useField({
    control,
    name: 'availability',
    messageValues: { maxCount: MAX_BLOCK_COUNT },
  });
  const [editedBlock, setEditedBlock] = useState(null);
  const blocks = field.value;

  function saveEditedBlock(block) {
    const otherBlocks = editedBlock === NEW_BLOCK ? blocks : subtractBlock(blocks, editedBlock);
    field.onChange(addBlock(otherBlocks, block));
    setEditedBlock(null);
  }

  function renderBlock(block) {
    const description = formatAvailabilityBlock(block);
    return (
      <ListRow
        key={description}
        aria-label={t('availability.editBlock', { block: description })}
        title={formatWeekday(block.day)}
        value={formatBlockTimes(block)}
        onPress={() => setEditedBlock(block)}
        action={
          <IconButton
            icon="close"
            variant="plain"
            label={t('availability.removeBlock', { block: description })}
            onPress={() => field.onChange(subtractBlock(blocks, block))}
          />
        }
      />
    );
  }

  return (
    <>
      <FormField error={error}>
        <AvailabilityGrid blocks={blocks} onChange={field.onChange} />
      </FormField>
      <Button
        label={t('availability.addExactTimes')}
        icon="clock-plus-outline"
        variant="secondary"
        size="medium"
        onPress={() => setEditedBlock(NEW_BLOCK)}
      />
      {blocks.length > 0 && (
        <>
          <SectionLabel title={t('availability.yourTimes')} />
          <ListGroup>{blocks.map(renderBlock)}</ListGroup>
        </>
      )}
      {editedBlock && (
        <ExactTimesSheet
          block={editedBlock}
          onSave={saveEditedBlock}
          onClose={() => setEditedBlock(null)}
        />
      )}
    </>
  );
}

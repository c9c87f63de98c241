import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, SectionHeader } from '../../../components';
import { RecordBar } from './RecordBar';

/** `rows` is a list of `{ title, record }`. */
export function RecordSection({ title, rows }) {
  const { t } = useTranslation('stats');

  function formatWinPercent({ winCount, lossCount }) {
    const totalCount = winCount + lossCount;
    return totalCount === 0
      ? t('noneYet')
      : t('winPercentLabel', { percent: Math.round((100 * winCount) / totalCount) });
  }

  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {rows.map((row) => (
          <ListRow
            key={row.title}
            title={row.title}
            subtitle={formatWinPercent(row.record)}
            trailing={<RecordBar record={row.record} />}
          />
        ))}
      </ListGroup>
    </>
  );
}

import type {LineNote} from '@vms/core/api/history';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../Components/Button';
import Group from '../../../Components/Group';
import ListRow from '../../../Components/ListRow';

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_TAP = 50;

/** Lines of the file, each with what is wrong with it. */
export default function LineNotes({
  title,
  notes,
}: {
  title: string;
  notes: LineNote[];
}): ReactElement | null {
  const {t} = useTranslation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (notes.length === 0) return null;
  return (
    <Group title={title}>
      {notes.slice(0, shown).map(({line, reason}, index) => (
        <ListRow
          key={index}
          title={t('history.line', {line})}
          subtitle={reason}
        />
      ))}
      {notes.length > shown && (
        <Button
          kind="link"
          label={t('history.show_more')}
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      )}
    </Group>
  );
}

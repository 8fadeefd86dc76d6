import type {DateOrder, DistanceUnit} from '@vms/core/api/history';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ChoiceRow from '../../../Components/ChoiceRow';
import Column from '../../../Components/Column';
import SectionTitle from '../../../Components/SectionTitle';
import Text from '../../../Components/Text';
import type {Import} from '../useImport';

export default function ImportQuestions({flow}: {flow: Import}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {flow.questions.map(({field, message, choices}) => (
        <Column key={field} gap={8}>
          <SectionTitle title={t(`history.ask_${field}`)} />
          <Text color="secondary">{message}</Text>
          <Column
            gap={8}
            role="radiogroup"
            aria-label={t(`history.ask_${field}`)}>
            {choices.map(({value, example}) => (
              <ChoiceRow
                key={value}
                title={
                  field === 'car'
                    ? value
                    : t(`history.${value as DistanceUnit | DateOrder}`)
                }
                subtitle={example}
                selected={flow.answers[field] === value}
                disabled={flow.busy}
                onPress={() => flow.answer({[field]: value})}
              />
            ))}
          </Column>
        </Column>
      ))}
    </>
  );
}

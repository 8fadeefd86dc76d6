import {PROBLEM_TYPES, type ProblemType} from '@vms/core/roadside/matching';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ChoiceRow from '../../../Components/ChoiceRow';
import Column from '../../../Components/Column';
import Field from '../../../Components/Field';
import {PROBLEM_ICONS, problemName} from '../labels';

export interface Problem {
  problem_type: ProblemType | '';
  tow_strap: boolean;
}

interface Props {
  value: Problem;
  error?: string;
  onChange(change: Partial<Problem>): void;
}

export default function ProblemPicker({
  value: {problem_type, tow_strap},
  error,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Field label={t('help.problem')} error={error}>
      <Column gap={8} role="radiogroup" aria-label={t('help.problem')}>
        {PROBLEM_TYPES.map(problem => (
          <ChoiceRow
            key={problem}
            compact
            tone="blue"
            icon={PROBLEM_ICONS[problem]}
            title={problemName(problem)}
            selected={problem === problem_type}
            onPress={() => onChange({problem_type: problem, tow_strap: false})}
          />
        ))}
      </Column>
      {problem_type === 'other' && (
        <ChoiceRow
          multiple
          title={t('help.ask_tow_strap')}
          selected={tow_strap}
          onPress={() => onChange({tow_strap: !tow_strap})}
        />
      )}
    </Field>
  );
}

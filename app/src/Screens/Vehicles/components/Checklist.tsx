import type {ReactElement} from 'react';
import ChoiceRow from '../../../Components/ChoiceRow';
import Column from '../../../Components/Column';
import Field from '../../../Components/Field';
import {fieldError, type Form} from '../../../hooks/useForm';
import {serviceIcon} from '../wording';

interface Props<Values> {
  form: Form<Values>;
  /** Its value is the list of ticked `value`s. */
  name: keyof Values & string;
  label: string;
  options: {value: string; title: string; subtitle: string}[];
}

export default function Checklist<Values>({
  form,
  name,
  label,
  options,
}: Props<Values>): ReactElement {
  const ticked = form.values[name] as string[];
  const toggled = (value: string): string[] =>
    ticked.includes(value)
      ? ticked.filter(each => each !== value)
      : [...ticked, value];
  return (
    <Field label={label} error={fieldError(form, name)}>
      <Column gap={8}>
        {options.map(({value, ...words}) => (
          <ChoiceRow
            key={value}
            multiple
            compact
            icon={serviceIcon(words.title)}
            {...words}
            selected={ticked.includes(value)}
            onPress={() => form.setFieldValue(name, toggled(value))}
          />
        ))}
      </Column>
    </Field>
  );
}

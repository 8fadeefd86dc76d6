import {openDispute} from '@vms/core/api/disputes';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Chips from '../../../Components/Chips';
import FormSheet from '../../../Components/FormSheet';
import TextField from '../../../Components/TextField';
import {useForm} from '../../../hooks/useForm';
import {useOpenDispute} from '../../../service/payments';
import {toast} from '../../../service/toast';

const TOPICS = ['amount', 'twice', 'not_done', 'not_mine'] as const;

interface Props {
  paymentId: string;
  onClose(): void;
}

export default function ReportSheet({paymentId, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const [report] = useOpenDispute();
  const topics = TOPICS.map(topic => t(`receipt.topic_${topic}`));
  const form = useForm({
    initialValues: {topic: '', reason: ''},
    schema: openDispute.body,
    toBody: ({topic, reason}) => ({
      txn_id: paymentId,
      reason: [topic, String(reason).trim()].filter(Boolean).join(': '),
    }),
    async onSubmit(body) {
      await report({body}).unwrap();
      toast.success(t('receipt.reported'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('receipt.report')}
      subtitle={t('receipt.report_text')}
      dirty={form.values.reason !== ''}
      submit={{kind: 'danger', label: t('receipt.send_report')}}
      onClose={onClose}>
      <Chips
        label={t('receipt.topic')}
        options={topics.map(label => ({label, value: label}))}
        value={form.values.topic}
        onChange={topic =>
          form.setFieldValue('topic', topic === form.values.topic ? '' : topic)
        }
      />
      <TextField
        multiline
        form={form}
        name="reason"
        label={t('receipt.what_happened')}
      />
    </FormSheet>
  );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmDialog from './ConfirmDialog';

interface Props {
  onDiscard(): void;
  onKeep(): void;
}

export default function DiscardDialog({
  onDiscard,
  onKeep,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <ConfirmDialog
      destructive
      icon="create-outline"
      title={t('common.discard_title')}
      text={t('common.discard_text')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keep_editing')}
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}

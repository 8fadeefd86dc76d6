import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AddCard from '../../../Components/AddCard';
import Button from '../../../Components/Button';
import Card from '../../../Components/Card';
import ListRow from '../../../Components/ListRow';
import ProveEmailSheet from '../../Auth/components/ProveEmailSheet';
import {useCardSetup} from '../useCardSetup';

/** The saved card with a way to change it, or an invitation to add one. */
export default function SavedCard(): ReactElement {
  const {t} = useTranslation();
  const {card, progress, disabled, open, proof} = useCardSetup();
  if (!card)
    return (
      <>
        <AddCard
          label={t('wallet.add_card')}
          hint={progress ?? t('wallet.add_card_hint')}
          disabled={disabled}
          onPress={open}
        />
        {proof && <ProveEmailSheet {...proof} />}
      </>
    );
  return (
    <Card flush>
      <ListRow
        compact
        icon="card-outline"
        title={card}
        subtitle={progress ?? t('wallet.card_use')}
        trailing={
          <Button
            kind="link"
            style={styles.change}
            label={t('wallet.change')}
            spokenLabel={t('wallet.change_card')}
            disabled={disabled}
            onPress={open}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({change: {paddingHorizontal: 0}});

import {useIsFocused} from '@react-navigation/native';
import type {Sale} from '@vms/core/counter/sale';
import {formatMoney} from '@vms/core/money';
import {useState, type ComponentProps, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import CodeScanner from '../../../Components/CodeScanner/CodeScanner';
import type {CameraState} from '../../../Components/CodeScanner/scanning';
import Notice from '../../../Components/Notice';
import {themedStyles} from '../../../context/theme';
import {useForeground} from '../../../hooks/useForeground';
import {centsIn} from '../../../lib/readForm';
import {errorMessage, PlainError} from '../../../service/apiError';
import {haptics} from '../../../service/haptics';
import {holdCode} from '../../../service/sale';
import NoCamera from './NoCamera';
import TypeCodeSheet from './TypeCodeSheet';
import Viewfinder from './Viewfinder';

export default function CameraStep({sale}: {sale: Sale}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const focused = useIsFocused();
  const foreground = useForeground();
  const [camera, setCamera] = useState<CameraState>({name: 'starting'});
  const [cameraTries, setCameraTries] = useState(0);
  const [torch, setTorch] = useState(false);
  const [typing, setTyping] = useState(false);
  const [checking, setChecking] = useState(false);
  const [problem, setProblem] = useState<ComponentProps<typeof Notice>>();

  async function check(value: string): Promise<void> {
    setChecking(true);
    setProblem(undefined);
    try {
      await holdCode(value);
    } catch (error) {
      haptics.error();
      const retry = {label: t('common.try_again'), onPress: () => check(value)};
      setProblem({
        text: errorMessage(error),
        action: error instanceof PlainError ? undefined : retry,
      });
      setChecking(false);
    }
  }

  const cents = centsIn(sale.draft.amount);
  const kept = cents
    ? t(sale.paidParts.length > 0 ? 'scan.next_part' : 'scan.kept', {
        amount: formatMoney(cents),
      })
    : undefined;

  function startTyping(): void {
    setProblem(undefined);
    setTyping(true);
  }

  return (
    <View style={styles.stage}>
      <CodeScanner
        key={cameraTries}
        active={focused && foreground}
        torch={torch}
        onCamera={setCamera}
        onCode={checking || typing ? undefined : check}
      />
      {camera.name === 'denied' || camera.name === 'unavailable' ? (
        <NoCamera
          why={camera.name}
          kept={kept}
          onRetry={() => setCameraTries(cameraTries + 1)}
          onType={startTyping}
        />
      ) : (
        <Viewfinder
          hint={checking ? t('scan.checking_code') : (kept ?? t('scan.aim'))}
          busy={checking}
          torch={
            camera.name === 'on' && camera.hasTorch
              ? {on: torch, toggle: () => setTorch(!torch)}
              : undefined
          }
          notice={problem && <Notice tone="danger" {...problem} />}
          onType={startTyping}
        />
      )}
      {typing && <TypeCodeSheet onClose={() => setTyping(false)} />}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  stage: {flex: 1, backgroundColor: colors.black},
}));

import {addMonths, daysBetween} from '@vms/core/calendar';
import type {Reading, ReadingLog} from '@vms/core/garage/records';
import {milesText} from '@vms/core/garage/wording';
import {memo, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
// Metro keeps all that a package's index exports, which here is every kind of chart.
import {LineChart} from 'react-native-gifted-charts/dist/LineChart';
import Card from '../../../Components/Card';
import Chips from '../../../Components/Chips';
import Column from '../../../Components/Column';
import Row from '../../../Components/Row';
import Text from '../../../Components/Text';
import {typography} from '../../../constant/typography';
import {useTheme} from '../../../context/theme';
import {useToday} from '../../../hooks/useToday';
import {formatDay} from '../../../lib/dates';
import {chartReadings, chartScale} from '../chartPoints';

const PERIODS = {quarter: 3, year: 12, all: 2400} as const;
type Period = keyof typeof PERIODS;
const HEIGHT = 130;
const LABELS_WIDTH = 54;
const INSET = 6;
const MOST_DOTS = 14;

interface LineProps {
  readings: Reading[];
  first: Reading;
  last: Reading;
}

function Line({readings, first, last}: LineProps): ReactElement {
  const {colors} = useTheme();
  const [width, setWidth] = useState(0);
  const plotWidth = width - LABELS_WIDTH;
  const perDay =
    (plotWidth - 2 * INSET) / daysBetween(first.logged_on, last.logged_on);
  const {base, step, sections} = chartScale(
    first.odometer_mi,
    last.odometer_mi,
  );
  // Each point is as far from the next as their dates are.
  const data = readings.map(({odometer_mi, logged_on}, index) => ({
    value: odometer_mi - base,
    spacing:
      daysBetween(logged_on, readings[index + 1]?.logged_on ?? logged_on) *
      perDay,
  }));

  return (
    <View
      aria-hidden
      pointerEvents="none"
      style={styles.plot}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
      {plotWidth > 0 && (
        <View testID="mileage-history">
          <LineChart
            areaChart
            disableScroll
            allowFontScaling={false}
            data={data}
            width={plotWidth}
            height={HEIGHT}
            initialSpacing={INSET}
            // The fill ends where this even spacing would, whatever each point's own is.
            spacing={(plotWidth - 2 * INSET) / (data.length - 1)}
            endSpacing={INSET}
            maxValue={step * sections}
            noOfSections={sections}
            yAxisLabelTexts={Array.from({length: sections + 1}, (_, line) =>
              (base + line * step).toLocaleString('en-US'),
            )}
            yAxisLabelWidth={LABELS_WIDTH}
            yAxisTextStyle={[typography.tag.style, {color: colors.secondary}]}
            yAxisThickness={0}
            xAxisColor={colors.border}
            xAxisLabelsHeight={0}
            rulesType="solid"
            rulesColor={colors.border}
            color={colors.link}
            thickness={2.5}
            startFillColor={colors.link}
            endFillColor={colors.link}
            startOpacity={0.22}
            endOpacity={0.02}
            hideDataPoints={readings.length > MOST_DOTS}
            dataPointsColor={colors.link}
          />
        </View>
      )}
    </View>
  );
}

function MileageChart({log}: {log: ReadingLog}): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const [period, setPeriod] = useState<Period>('all');
  const readings = useMemo(
    () => chartReadings(log, addMonths(today, -PERIODS[period])),
    [log, period, today],
  );
  const [first, last] = [readings[0], readings[readings.length - 1]];
  const isLong = (log[0]?.month ?? today) < addMonths(today, -PERIODS.quarter);

  return (
    <Card>
      {isLong && (
        <Chips
          stretch
          label={t('mileage.period')}
          options={(Object.keys(PERIODS) as Period[]).map(value => ({
            value,
            label: t(`mileage.period_${value}`),
          }))}
          value={period}
          onChange={setPeriod}
        />
      )}
      {first && last && first !== last ? (
        <Column gap={4}>
          <Text variant="strong">
            {t('mileage.driven', {
              miles: milesText(last.odometer_mi - first.odometer_mi),
            })}
          </Text>
          <Line readings={readings} first={first} last={last} />
          <Row spread style={styles.dates}>
            <Text variant="caption">{formatDay(first.logged_on)}</Text>
            <Text variant="caption">{formatDay(last.logged_on)}</Text>
          </Row>
        </Column>
      ) : (
        <Text testID="mileage-history" color="secondary">
          {t('mileage.no_chart')}
        </Text>
      )}
    </Card>
  );
}

export default memo(MileageChart);

const styles = StyleSheet.create({
  plot: {height: HEIGHT + 24, overflow: 'hidden'},
  dates: {marginLeft: LABELS_WIDTH},
});

import type {ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import Card from '../../../Components/Card';
import {space} from '../../../constant/theme';
import {useRefresh} from '../../../hooks/useRefresh';
import {syncNow} from '../../../service/garage/sync';

interface Props<Item> {
  items: Item[];
  renderRow(item: Item, index: number): ReactElement;
  header?: ReactElement;
  empty?: ReactElement;
}

/** A virtualised list of a vehicle's records. It goes in `<Screen scroll={false}>`. */
export default function RecordList<Item extends {id: string}>({
  items,
  renderRow,
  header,
  empty,
}: Props<Item>): ReactElement {
  return (
    <FlatList
      testID="records"
      data={items}
      keyExtractor={item => item.id}
      renderItem={({item, index}) => (
        <Card flush>{renderRow(item, index)}</Card>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      windowSize={9}
      refreshControl={useRefresh(syncNow)}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {gap: 8, paddingHorizontal: space.gutter, paddingVertical: 8},
});

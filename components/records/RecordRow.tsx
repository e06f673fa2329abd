import {useEffect, useRef, type ComponentRef, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Drawer} from 'react-native-ui-lib';
import type {VinylRecord} from '../../database/schema/records';
import {
  createStylesHook,
  GUTTER,
  useTheme,
  type ColorName,
} from '../../helpers/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {ReleaseRow} from '../ReleaseRow';
import {isPressingUnknown} from './pressing';
import {useRecordActions, type RecordAction} from './useRecordActions';

const DRAWER_ITEM_WIDTH = 104;
// With less room than this, in points of unscaled text, the title needs it all.
const MIN_WIDTH_FOR_CATALOG_NO = 340;

interface RecordRowProps {
  record: VinylRecord;
  /** Shown after the catalogue number. */
  statusIcon?: ReactNode;
}

/** A list row whose actions open by swipe, long press or screen reader. */
export function RecordRow({record, statusIcon}: RecordRowProps) {
  const styles = useStyles();
  const theme = useTheme();
  const {width, fontScale} = useWindowDimensions();
  const {moveAction, editAction, deleteAction, pressableProps} =
    useRecordActions(record);
  const drawer = useRef<ComponentRef<typeof Drawer>>(null);
  const isDrawerOpen = useRef(false);

  // The list reuses this row for other records.
  useEffect(() => {
    if (isDrawerOpen.current) {
      drawer.current?.closeDrawer();
    }
  }, [record.id]);

  function openUnlessSwiped() {
    if (!isDrawerOpen.current) {
      pressableProps.onPress();
    }
  }

  const createDrawerItem = (action: RecordAction, color: ColorName) => ({
    width: DRAWER_ITEM_WIDTH,
    background: theme[color],
    onPress: action.run,
    testID: `swipe-${action.name}`,
    style: styles.drawerItem,
    customElement: (
      <View style={styles.drawerLabel}>
        <Icon name={action.icon} size={20} color="background" />
        <AppText
          variant="captionStrong"
          color="background"
          allowFontScaling={false}>
          {action.label}
        </AppText>
      </View>
    ),
  });
  const showsCatalogNo =
    width / fontScale >= MIN_WIDTH_FOR_CATALOG_NO && !isPressingUnknown(record);

  return (
    <Drawer
      ref={drawer}
      // The row inside carries the label and the actions for screen readers.
      {...{accessible: false}}
      rightItems={[
        record.status === 'wanted'
          ? createDrawerItem(moveAction, 'owned')
          : createDrawerItem(editAction, 'textMuted'),
        createDrawerItem(deleteAction, 'danger'),
      ]}
      onDragStart={() => (isDrawerOpen.current = true)}
      onSwipeableWillClose={() => (isDrawerOpen.current = false)}>
      <View style={styles.row}>
        <ReleaseRow
          release={record}
          badge={
            <>
              {showsCatalogNo && record.catalogNo !== null && (
                <AppText
                  variant="mono"
                  color="textMuted"
                  numberOfLines={1}
                  style={styles.catalogNo}>
                  {record.catalogNo.split(', ')[0]}
                </AppText>
              )}
              {statusIcon}
            </>
          }
          {...pressableProps}
          onPress={openUnlessSwiped}
        />
      </View>
    </Drawer>
  );
}

const useStyles = createStylesHook(theme => ({
  row: {paddingHorizontal: GUTTER, backgroundColor: theme.background},
  catalogNo: {maxWidth: '28%'},
  drawerItem: {paddingHorizontal: 0},
  drawerLabel: {alignItems: 'center', gap: 2},
}));

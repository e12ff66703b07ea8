import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themed } from '@/hooks/useTheme';
import { OFFERS_ACTIONS } from '@/services/accessibility/screenReader';
import { useTextScale } from '@/services/accessibility/textSize';
import { useAnnouncer } from '@/stores/announcer';
import { showDialog, type MenuItem } from '@/stores/dialogs';
import { asAction } from '@/utils/spoken';
import { LARGE_TEXT, RADIUS, SPACE, TARGET } from '@/utils/theme';
import { BookTile } from './BookTile';
import { Control, type ControlProps } from './Control';
import { IconButton } from './IconButton';
import { Words } from './Words';

const TILE_WIDTH = 60;

interface Props extends Omit<ControlProps, 'actions' | 'style'> {
  /** What the row's menu is called: the book's title, the bookmark's label. */
  name: string;
  /** Screen-reader actions. Everyone else gets them from a button at the row's end. */
  menu: MenuItem[];
  /** Its label must hold all of their words, in order, because voice control users say what they see. */
  children: ReactNode;
  /** Shows a tile with the initial of `name`. */
  tiled?: boolean;
  /** Shown at the row's end, such as a time in digits that the label gives in words. */
  figure?: string;
}

/** A row of a list of things that can be opened and acted on. */
export function Card({ name, menu, children, tiled, figure, ...control }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasActions = useAnnouncer((state) => state.screenReaderOn) && OFFERS_ACTIONS;
  const hasRoom = useTextScale() <= LARGE_TEXT;
  const hasTile = hasRoom && tiled;
  // Large words need the whole width, or they would break in the middle.
  const stacked = !hasRoom && figure !== undefined;
  return (
    <View style={[styles.card, !stacked && styles.row]}>
      <Control
        {...control}
        actions={menu.map(asAction)}
        style={[styles.main, stacked ? styles.above : styles.beside, hasTile && styles.besideTile]}
      >
        {children}
      </Control>
      {hasTile && (
        <View style={styles.tile}>
          <BookTile title={name} width={TILE_WIDTH} />
        </View>
      )}
      <View style={[styles.row, stacked && styles.below]}>
        {figure !== undefined && (
          <Words aria-hidden size="caption" color="secondaryText" style={menu.length === 0 && styles.lastFigure}>
            {figure}
          </Words>
        )}
        {menu.length > 0 && (
          <View aria-hidden={hasActions}>
            <IconButton
              icon="ellipsis-vertical"
              label={t('common.actionsFor', { name })}
              hint={t('common.actionsHint')}
              onPress={() => showDialog({ title: name, items: menu })}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  tile: { position: 'absolute', left: SPACE.md, pointerEvents: 'none' },
  besideTile: { minHeight: 80 + 2 * SPACE.md, paddingLeft: TILE_WIDTH + 2 * SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  beside: { flex: 1 },
  above: { paddingBottom: 0 },
  below: { justifyContent: 'space-between', minHeight: TARGET, paddingLeft: SPACE.md },
  lastFigure: { marginRight: SPACE.md },
  card: { borderRadius: RADIUS.lg, backgroundColor: palette.surface },
  main: { justifyContent: 'center', gap: SPACE.xs, padding: SPACE.md, borderRadius: RADIUS.lg },
}));

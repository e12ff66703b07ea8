import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themed } from '@/hooks/useTheme';
import { OFFERS_ACTIONS } from '@/services/screenReader';
import { useAnnouncer } from '@/stores/announcer';
import { showDialog, type MenuItem } from '@/stores/dialogs';
import { RADIUS, SPACE } from '@/utils/theme';
import { Control, type ControlProps } from './Control';
import { IconButton } from './IconButton';

interface Props extends Omit<ControlProps, 'actions' | 'style'> {
  /** What the row's menu is called: the book's title, the bookmark's label. */
  name: string;
  /** Screen-reader actions. Everyone else gets them from a button at the row's end. */
  menu: MenuItem[];
  children: ReactNode;
}

/** A row of a list of things that can be opened and acted on. */
export function Card({ name, menu, children, ...control }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasActions = useAnnouncer((state) => state.screenReaderOn) && OFFERS_ACTIONS;
  return (
    <View style={styles.card}>
      <Control {...control} actions={menu.map(({ label, onPress }) => ({ label, run: onPress }))} style={styles.main}>
        {children}
      </Control>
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
  );
}

const useStyles = themed((palette) => ({
  card: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.lg, backgroundColor: palette.surface },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.lg,
  },
}));

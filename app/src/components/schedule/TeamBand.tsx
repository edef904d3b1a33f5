import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTeam } from '../../hooks/useTeam';
import { useNotices } from '../../queries/notices';
import { RADIUS } from '../../theme/metrics';
import { themedStyles, usePalette } from '../../theme/usePalette';
import { Avatar } from '../kit/Avatar';
import { Glyph } from '../kit/Glyph';
import { GlyphButton } from '../kit/GlyphButton';
import { refreshButton } from '../kit/RefreshButton';
import { Tappable } from '../kit/Tappable';
import { Band } from '../kit/TopBand';
import { Words } from '../kit/Words';

const useStyles = themedStyles((palette) => ({
  switcher: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 8 },
  dot: {
    position: 'absolute',
    top: 8,
    right: 8,
    width: 10,
    height: 10,
    borderRadius: RADIUS.round,
    backgroundColor: palette.unread,
  },
}));

function Bell(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const count = useNotices().data?.filter((notice) => !notice.read).length ?? 0;
  return (
    <GlyphButton
      ink="onFill"
      icon={count > 0 ? 'bell' : 'bell-outline'}
      label={count > 0 ? t('notices.bell', { count }) : t('notices.title')}
      onPress={() => navigation.navigate('Notices')}
    >
      {count > 0 && <View style={styles.dot} />}
    </GlyphButton>
  );
}

/** Home's header: the way to the other teams, and the bell. */
export function TeamBand(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, logoUrl } = useTeam();
  return (
    <Band>
      <Tappable
        aria-label={t('schedule.switchTeam', { name })}
        onPress={() => navigation.navigate('Teams')}
        style={useStyles().switcher}
      >
        <Avatar name={name} url={logoUrl} />
        <Words look="title" ink="onFill" numberOfLines={1} allowFontScaling={false}>
          {name}
        </Words>
        <Glyph name="chevron-down" size={24} color={usePalette().onFill} />
      </Tappable>
      {refreshButton}
      <Bell />
    </Band>
  );
}

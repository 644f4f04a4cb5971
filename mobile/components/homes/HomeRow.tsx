import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Home, homeTitle } from '#domain/listings/home';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { corners } from '@/constants/corners';
import { homeWords } from '@/constants/homeWords';
import { space } from '@/constants/space';
import { spokenHome } from './HomeCard';
import { HomePhoto } from './HomePhoto';
import { Rent } from './Rent';

interface Props {
  home: Pick<Home, 'type' | 'bedrooms' | 'area' | 'district' | 'rentPcm' | 'photos'>;
  onPress?: () => void;
  /** Tags or a line of text under the rent, with no controls. */
  children?: ReactNode;
  /** A control or badge at the end, outside what `onPress` covers. */
  trailing?: ReactNode;
}

/** A home in one line with a small photo, for use inside a Panel or a Sheet. */
export function HomeRow({ home, onPress, children, trailing }: Props): ReactElement {
  const content = (
    <>
      <HomePhoto url={home.photos[0]?.thumbUrl} style={styles.photo} />
      <Column gap="none" grow>
        <Rent pounds={home.rentPcm} variant="heading" />
        <AppText variant="label">{homeTitle(home)}</AppText>
        <AppText variant="small" tone="quiet">
          {homeWords.where(home)}
        </AppText>
        {!!children && (
          <Row wrap gap="xs" style={styles.extra}>
            {children}
          </Row>
        )}
      </Column>
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Tappable aria-label={spokenHome(home)} onPress={onPress} style={styles.main}>
          {content}
        </Tappable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  photo: { width: 84, height: 76, borderRadius: corners.button },
  extra: { marginTop: space.xs },
});

import { useIsFocused } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { Page } from '@/components/Page';
import type { TabPageProps } from '@/config/routes';
import { TWO_COLUMN_WIDTH, WIDE_WINDOW } from '@/config/theme';
import { ContestBoard } from '@/features/contest/board/ContestBoard';

export function ContestPage({ navigation }: TabPageProps<'Contest'>) {
  const width = Math.min(useWindowDimensions().width, TWO_COLUMN_WIDTH);
  return (
    <Page title="Contest" maxWidth={width >= WIDE_WINDOW ? TWO_COLUMN_WIDTH : undefined}>
      <ContestBoard
        inSight={useIsFocused()}
        width={width}
        onOpenStudio={() => navigation.navigate('Studio')}
      />
    </Page>
  );
}

// What stands above the terminal panel: the next bus, or the step that leads to
// it, and the starred lines.

import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FavoriteLineChips } from '../../components/board/FavoriteLineChips';
import { PromptCard } from '../../components/board/PromptCard';
import { Icon } from '../../components/common/Icon';
import { StarIcon } from '../../components/lines/StarIcon';
import {
  useFavoriteLineIds,
  useHasNoFavorites,
} from '../../hooks/lines/useFavorites';
import { useLines } from '../../hooks/lines/useLines';
import { useOwnStop } from '../../hooks/lines/useOwnStop';
import { useUser } from '../../hooks/profile/useUser';
import type { BoardControls } from '../../stores/boardStore';
import { NextBusCard } from './NextBusCard';

interface BoardSummaryProps extends BoardControls {
  onTripPress: (tripId: string) => void;
}

export const BoardSummary = memo(function BoardSummary({
  direction,
  filter,
  onTripPress,
}: BoardSummaryProps): ReactElement {
  const { t } = useTranslation('board');
  const navigation = useNavigation();
  const user = useUser().data;
  const lines = useLines().data ?? [];
  const favoriteLineIds = useFavoriteLineIds();
  const hasNoFavorites = useHasNoFavorites();
  const ownStop = useOwnStop(direction);
  const favoriteLines = lines.filter(line => favoriteLineIds.has(line.id));

  function renderNextBus(): ReactElement | null {
    const openStopPicker = (): void => navigation.navigate('BoardingAddress');
    if (ownStop?.isArchived) {
      return (
        <PromptCard
          leading={<Icon icon={MapPinOff} color="warning" />}
          message={t('chooseStopAgain', { stop: ownStop.name })}
          onPress={openStopPicker}
        />
      );
    }
    if (!ownStop && user?.boardingStop === null && favoriteLines.length > 0) {
      return (
        <PromptCard
          leading={<Icon icon={MapPinPlus} color="accent" />}
          message={t('chooseStop')}
          onPress={openStopPicker}
        />
      );
    }

    const line = lines.find(({ id }) => id === ownStop?.lineId);
    if (
      !ownStop ||
      !line ||
      (filter === 'favorites' && !favoriteLineIds.has(line.id))
    ) {
      return null;
    }
    return <NextBusCard stop={ownStop} line={line} onTripPress={onTripPress} />;
  }

  return (
    <>
      {renderNextBus()}
      {hasNoFavorites && (
        <PromptCard
          leading={<StarIcon isFilled />}
          message={t('starPrompt')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Lines' })}
        />
      )}
      {favoriteLines.length > 0 && (
        <FavoriteLineChips
          lines={favoriteLines}
          onLinePress={lineId =>
            navigation.navigate('LineDetail', { lineId, direction })
          }
        />
      )}
    </>
  );
});

import {useIntl} from 'react-intl';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {ReleaseRow} from '../../components/ReleaseRow';
import type {SpineCandidate} from '../../database/schema/sweeps';
import {joinDetails} from '../../helpers/format';

interface CandidateRowProps {
  candidate: SpineCandidate;
  /** Shows the format and label, which tell albums of one name apart. */
  hasNamesake?: boolean;
  isSelected?: boolean;
  onPress: () => void;
}

export function CandidateRow({
  candidate,
  hasNamesake,
  isSelected,
  onPress,
}: CandidateRowProps) {
  const {formatNumber} = useIntl();
  const {release, score, isPressingConfirmed} = candidate;
  return (
    <ReleaseRow
      release={release}
      details={
        hasNamesake || isPressingConfirmed
          ? joinDetails(
              hasNamesake ? release.format : null,
              release.label,
              release.catalogNo,
            )
          : undefined
      }
      badge={
        <>
          <AppText variant="mono" color="textMuted" maxFontSizeMultiplier={1.3}>
            {/* Rounded down, so that only a certain match shows 100%. */}
            {formatNumber(Math.floor(score * 100) / 100, {style: 'percent'})}
          </AppText>
          {isSelected && (
            <Icon name="check-circle" isFilled size={24} color="owned" />
          )}
        </>
      }
      onPress={onPress}
    />
  );
}

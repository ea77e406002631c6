import { useEffect, useRef, useState } from 'react';

import { Chip, ChipRow } from '../../components';
import { formatCount } from '../../lib';
import { spacing } from '../../theme';

/** The distance from the last chip, in widths of the row, at which `onEndReached` is called. */
const END_THRESHOLD = 2;

/** One chip per campaign, scrolled so that the selected one is in view. */
export function CampaignChips({ campaigns, selectedId, onSelect, onEndReached }) {
  const rowRef = useRef(null);
  const [offsetsById, setOffsetsById] = useState({});
  const selectedOffset = offsetsById[selectedId] ?? 0;

  useEffect(() => {
    rowRef.current?.scrollTo({ x: Math.max(0, selectedOffset - spacing.xxl), animated: false });
  }, [selectedOffset]);

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const remainingWidth = contentSize.width - contentOffset.x - layoutMeasurement.width;
    if (remainingWidth < END_THRESHOLD * layoutMeasurement.width) onEndReached();
  }

  return (
    <ChipRow
      ref={rowRef}
      role="radiogroup"
      aria-label="Campaign"
      scrollEventThrottle={100}
      onScroll={handleScroll}
    >
      {campaigns.map(({ id, title, applicantCount }) => (
        <Chip
          key={id}
          role="radio"
          label={title}
          count={applicantCount}
          aria-label={`${title}, ${formatCount(applicantCount, 'applicant')}`}
          selected={id === selectedId}
          onPress={() => onSelect(id)}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsetsById((offsets) => ({ ...offsets, [id]: layout.x }))
          }
        />
      ))}
    </ChipRow>
  );
}

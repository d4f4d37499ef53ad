import { act } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Provider } from 'react-redux';
import { GroupingCard } from '../../../src/components/meter/GroupingCard';
import { SubdivisionCard } from '../../../src/components/meter/SubdivisionCard';
import { TimeSignatureCard } from '../../../src/components/meter/TimeSignatureCard';
import { ModulationCard } from '../../../src/components/poly/ModulationCard';
import { PolymeterCard } from '../../../src/components/poly/PolymeterCard';
import { PolyrhythmCard } from '../../../src/components/poly/PolyrhythmCard';
import { AccentPracticeCard } from '../../../src/components/training/AccentPracticeCard';
import { ClickDropCard } from '../../../src/components/training/ClickDropCard';
import { FeelCard } from '../../../src/components/training/FeelCard';
import { TempoBuildCard } from '../../../src/components/training/TempoBuildCard';
import {
  cycleAccent,
  setGrouping,
  setSwingPct,
  updateDrop,
  updatePoly,
} from '../../../src/state/slices/metronomeSlice';
import { createAppStore } from '../../../src/state/store';
import { renderThemed } from '../notation/renderThemed';

const CARDS = [
  TimeSignatureCard,
  SubdivisionCard,
  GroupingCard,
  ClickDropCard,
  TempoBuildCard,
  AccentPracticeCard,
  FeelCard,
  PolyrhythmCard,
  PolymeterCard,
  ModulationCard,
];

test.each([
  { action: setGrouping([2, 2]), expectedCardNames: ['GroupingCard'] },
  { action: updateDrop({ playBars: 3 }), expectedCardNames: ['ClickDropCard'] },
  { action: setSwingPct(70), expectedCardNames: ['FeelCard'] },
  { action: updatePoly({ b: 5 }), expectedCardNames: ['PolyrhythmCard'] },
  { action: cycleAccent(1), expectedCardNames: [] },
])('$action.type renders only $expectedCardNames', async ({ action, expectedCardNames }) => {
  const store = createAppStore();
  const renderedCardNames = new Set<string>();
  await renderThemed(
    <Provider store={store}>
      {CARDS.map((Card) => (
        <Profiler key={Card.name} id={Card.name} onRender={(id) => renderedCardNames.add(id)}>
          <Card />
        </Profiler>
      ))}
    </Provider>,
  );
  // Each icon renders once more when its font has loaded.
  await act(() => Promise.resolve());
  renderedCardNames.clear();

  await act(async () => store.dispatch(action));

  expect([...renderedCardNames]).toEqual(expectedCardNames);
});

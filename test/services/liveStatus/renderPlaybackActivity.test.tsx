import { runInNewContext } from 'node:vm';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { DARK_COLORS } from '../../../src/constants/theme';
import { renderPlaybackActivity } from '../../../src/services/liveStatus/renderPlaybackActivity';

interface LayoutNode {
  type: string;
  props: { children?: LayoutNode | LayoutNode[]; modifiers?: object[] };
}

const VIEW_NAMES = ['Button', 'HStack', 'Image', 'Spacer', 'Text', 'VStack'];
const createNode = (type: string, props: object) => ({ type, props });

/** Evaluates the layout string with only the globals that the widget extension provides. */
function evaluateLayout(tempoText = '120') {
  const render = runInNewContext(`(${renderPlaybackActivity})`, {
    ...Object.fromEntries(VIEW_NAMES.map((name) => [name, name])),
    ...modifiers,
    _jsx: createNode,
    _jsxs: createNode,
  });
  return render({
    title: 'Metronome',
    tempoText,
    meterText: '7/8',
    playStateText: 'Playing',
    stopLabel: 'Stop',
    colors: DARK_COLORS,
  });
}

function findNodes(node: LayoutNode, type: string): LayoutNode[] {
  if (node.type === type) return [node];
  return [node.props?.children ?? []].flat().flatMap((child) => findNodes(child, type));
}

const getTexts = (node: LayoutNode) => findNodes(node, 'Text').map(({ props }) => props.children);

test.each([
  ['banner', ['Metronome', 'Playing', '120', 'BPM', '7/8']],
  ['bannerSmall', ['120', '7/8 · Playing']],
  ['compactLeading', ['7/8']],
  ['compactTrailing', ['120']],
  ['minimal', ['120']],
  ['expandedCenter', ['Metronome', 'Playing']],
  ['expandedBottom', ['120', 'BPM', '7/8']],
])('%s shows %j', (region, expectedTexts) => {
  expect(getTexts(evaluateLayout()[region])).toEqual(expectedTexts);
});

test.each(['banner', 'bannerSmall', 'expandedTrailing'])('%s has a labelled Stop', (region) => {
  const [button] = findNodes(evaluateLayout()[region], 'Button');

  expect(button.props.modifiers).toContainEqual({ $type: 'accessibilityLabel', label: 'Stop' });
});

test('compactTrailing shows a tempo range without spaces', () => {
  expect(getTexts(evaluateLayout('100 → 110').compactTrailing)).toEqual(['100→110']);
});

test('minimal shows the icon in place of a tempo range', () => {
  expect(evaluateLayout('100 → 110').minimal.type).toBe('Image');
});

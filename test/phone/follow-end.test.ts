import { act, renderHook } from '@testing-library/react-native';
import { useFollowEnd } from '@turnout/mobile/src/components/conversation/useFollowEnd';

const viewportHeight = 500;
const endOffset = 1500;

let scrollToEnd;
let hook;

const scrollTo = (offset, contentHeight = endOffset + viewportHeight) =>
  act(() =>
    hook.result.current.onScroll({
      nativeEvent: {
        contentOffset: { y: offset },
        contentSize: { height: contentHeight },
        layoutMeasurement: { height: viewportHeight },
      },
    }),
  );

beforeEach(() => {
  scrollToEnd = jest.fn();
  hook = renderHook(visible => useFollowEnd(scrollToEnd, visible), {
    initialProps: true,
  });
  scrollTo(endOffset);
});

test('follows content that grows faster than the list scrolls', () => {
  scrollTo(endOffset + 50, 5000);
  hook.result.current.onContentSizeChange();
  expect(scrollToEnd).toHaveBeenCalledTimes(1);
});

test('does not follow a new message after the user has scrolled up', () => {
  scrollTo(endOffset - 300);
  hook.result.current.followEnd();
  expect(scrollToEnd).not.toHaveBeenCalled();
});

test('does not undo the start of an upward scroll when earlier rows are measured', () => {
  scrollTo(endOffset - 10);
  hook.result.current.onContentSizeChange();
  expect(scrollToEnd).not.toHaveBeenCalled();
});

test('scrolls a covered list only when it is uncovered', () => {
  hook.rerender(false);
  hook.result.current.followEnd();
  expect(scrollToEnd).not.toHaveBeenCalled();

  hook.rerender(true);
  expect(scrollToEnd).toHaveBeenCalledTimes(1);
});

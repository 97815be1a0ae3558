import { act, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { PixelRatio } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { PhotoCompositor } from './PhotoCompositor';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const captureView = jest.mocked(captureRef);

function renderCompositor() {
  const results: unknown[] = [];
  render(
    <PhotoCompositor
      photoUri="file:///photo.jpg"
      photoSize={{ width: 2048, height: 1536 }}
      onComplete={(uri) => results.push(uri)}
      onError={(error) => results.push(error)}
    >
      {null}
    </PhotoCompositor>,
  );
  const imageProps = screen.UNSAFE_getByType(Image).props;
  return { results, imageProps, displayPhoto: () => act(async () => imageProps.onDisplay()) };
}

beforeEach(() => captureView.mockReset().mockResolvedValue('file:///cache/copy.jpg'));

describe('PhotoCompositor', () => {
  it("lays out the captured view at the photo's pixel size", () => {
    renderCompositor();

    const { width, height } = screen.UNSAFE_getByProps({ collapsable: false }).props.style;

    expect([width * PixelRatio.get(), height * PixelRatio.get()]).toEqual([2048, 1536]);
  });

  it('captures nothing before the photo is displayed', async () => {
    const { results } = renderCompositor();

    await act(async () => {});

    expect(results).toEqual([]);
  });

  it('captures a full-quality JPEG with renderInContext', async () => {
    await renderCompositor().displayPhoto();

    expect(captureView).toHaveBeenCalledWith(expect.anything(), {
      format: 'jpg',
      quality: 1,
      useRenderInContext: true,
    });
  });

  it('completes once when the photo is displayed twice', async () => {
    const { results, displayPhoto } = renderCompositor();

    await displayPhoto();
    await displayPhoto();

    expect(results).toEqual(['file:///cache/copy.jpg']);
  });

  it('converts the path that iOS returns to a file URI', async () => {
    captureView.mockResolvedValue('/private/tmp/copy.jpg');
    const { results, displayPhoto } = renderCompositor();

    await displayPhoto();

    expect(results).toEqual(['file:///private/tmp/copy.jpg']);
  });

  it('reports a failed capture', async () => {
    captureView.mockRejectedValue(new Error('capture failed'));
    const { results, displayPhoto } = renderCompositor();

    await displayPhoto();

    expect(results).toEqual([new Error('capture failed')]);
  });

  it('reports a photo that fails to load', () => {
    const { results, imageProps } = renderCompositor();

    imageProps.onError({ error: 'file not found' });

    expect(results).toEqual([new Error('file not found')]);
  });
});

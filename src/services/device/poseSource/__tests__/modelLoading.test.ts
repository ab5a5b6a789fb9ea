import { renderPhone } from './support/phone';

const { loadTensorflowModel } = jest.requireMock('react-native-fast-tflite');

beforeEach(() => {
  jest.useFakeTimers();
});

describe('model loading', () => {
  it('rejects start when a model fails to load', async () => {
    const phone = renderPhone();
    loadTensorflowModel.mockRejectedValueOnce(new Error('Failed to load model.'));

    const outcome = await phone.start();

    expect(outcome.status).toBe('MODEL_LOAD_FAILED');
  });

  it('retries a failed load on the next start', async () => {
    const phone = renderPhone();
    loadTensorflowModel.mockRejectedValueOnce(new Error('Failed to load model.'));
    await phone.start();

    const outcome = await phone.start();
    await phone.deliverFrame();

    expect(outcome.status).toBe('resolved');
  });

  it('loads each model once', async () => {
    const phone = renderPhone();

    await phone.start('front');
    await phone.start('rear');

    expect(loadTensorflowModel.mock.calls).toEqual([['detector'], ['landmarks']]);
  });
});

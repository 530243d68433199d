/** Spies on Skia's decoder. `receivedBytes` holds the input of each call. */
export const spyOnDecoder = () => {
  const decode = CanvasKit.MakeImageFromEncoded;
  const receivedBytes = [];
  const spy = jest
    .spyOn(CanvasKit, 'MakeImageFromEncoded')
    .mockImplementation(bytes => {
      receivedBytes.push(Buffer.from(bytes));
      return decode(bytes);
    });
  return Object.assign(spy, {receivedBytes});
};

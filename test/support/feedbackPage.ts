export const openFeedback = async phone => {
  await phone.launch();
  await phone.control(({device}) => device.navigator.push('Feedback', {}));
};

export const sendFeedback = async (phone, text) => {
  await phone.getControl('Message', 'textbox').fill(text);
  await phone.press('Send');
};

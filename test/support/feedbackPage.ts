export const openFeedback = async phone => {
  await phone.launchToCamera();
  await phone.press('Settings');
  await phone.press(/^Send feedback/);
};

export const sendFeedback = async (phone, text) => {
  await phone.getControl('Message', 'textbox').fill(text);
  await phone.press('Send');
};

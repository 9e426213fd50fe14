export const MAIL_TEMPLATES = {
  verification: ({ code, lifetimeMinutes }) => ({
    subject: 'Your Seedleaf verification code',
    text:
      `Your verification code is ${code}\n\n` +
      `Enter it in Settings within ${lifetimeMinutes} minutes, or ask for a new one there. ` +
      'A verified address lets you reset your password if you ever forget it.\n\n' +
      "If you didn't create an account, you can ignore this email.\n",
  }),
  reset: ({ code, lifetimeMinutes }) => ({
    subject: 'Your Seedleaf password reset code',
    text:
      `Your password reset code is ${code}\n\n` +
      `It works once, within ${lifetimeMinutes} minutes. We will never ask you to share it.\n\n` +
      "If you didn't ask for it, you can ignore this email. Your password stays the same.\n",
  }),
  passwordChanged: () => ({
    subject: 'Your Seedleaf password was changed',
    text:
      'Your password was just changed, and your other devices were signed out.\n\n' +
      'If this wasn\'t you, choose "Forgot password" in the app to set a new one now.\n',
  }),
};

export { startFakeSmtpServer, type ReceivedMail } from './fakeSmtpServer';

export {
  startFakeSmtpServer,
  type FakeSmtpServer,
  type ReceivedMail,
} from './fakeSmtpServer';

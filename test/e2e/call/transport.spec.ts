import { transportContract } from '@/test/contracts/callTransport';

transportContract('the WebRTC stand-in', '@/dev/call/browser');

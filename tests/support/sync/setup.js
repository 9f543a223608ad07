import StreamingXMLHttpRequest from '../StreamingXMLHttpRequest';

globalThis.XMLHttpRequest = StreamingXMLHttpRequest;

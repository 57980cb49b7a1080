import { registerRootComponent } from 'expo';
import App from '../../App';
import { previewAdapters } from './adapters/previewAdapters';

// `?api=http://localhost:5000` selects an API on another port.
const apiUrl =
  new URLSearchParams(location.search).get('api') ?? `http://${location.hostname}:4000`;

// Phones draw neither a focus outline inside an input nor a scrollbar that takes up width.
document.head.insertAdjacentHTML(
  'beforeend',
  '<style>input, textarea { outline: none } * { scrollbar-width: none }</style>',
);

registerRootComponent(function PreviewApp() {
  return <App adapters={previewAdapters} apiUrl={apiUrl} />;
});

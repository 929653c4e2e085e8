import { createRoot } from 'react-dom/client';
import { PreviewShell } from './PreviewShell';

createRoot(document.getElementById('root')!).render(<PreviewShell />);

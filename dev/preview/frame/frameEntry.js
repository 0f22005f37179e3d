import { createRoot } from 'react-dom/client';
import { FramePage } from './FramePage';

createRoot(document.getElementById('root')).render(<FramePage />);

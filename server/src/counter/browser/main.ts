import { clearUploadResult, fillRejectionReason, submitInBackground } from './forms';
import { startLiveRefresh } from './liveRefresh';
import { enableSoundOnClick } from './sound';

document.addEventListener('submit', submitInBackground);
document.addEventListener('change', fillRejectionReason);
document.addEventListener('change', clearUploadResult);
enableSoundOnClick();
startLiveRefresh();

import { describeServiceContracts } from '../../test/contracts/serviceContracts';
import { createDeviceSubject } from '../../test/nativeModules/deviceSubject';

describeServiceContracts(createDeviceSubject);

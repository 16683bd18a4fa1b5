/**
 * The 17-bone skeleton. Lengths are in metres and angles in radians. Y is up, the avatar faces +Z
 * and its left side is +X.
 *
 * @typedef {object} Pose
 * @property {Vector3} rootOffset Translation of the pelvis from its rest position.
 * @property {Record<string, import('three').Quaternion>} rotations Local rotation by bone name.
 */
import { Matrix4, Vector3 } from 'three';

export const ARM = {
  offsetX: 0.148,
  shoulderY: 1.256,
  restAngle: 0.7,
  upperArmLength: 0.245,
  length: 0.455,
};
export const LEG = { offsetX: 0.082, hipY: 0.83, kneeY: 0.46, ankleY: 0.085 };

/** Returns a side's sign on the X axis and the names of its bones. */
function createSide(name, sign) {
  return {
    sign,
    upperArm: `${name}UpperArm`,
    forearm: `${name}Forearm`,
    forearmTwist: `${name}ForearmTwist`,
    hand: `${name}Hand`,
    thigh: `${name}Thigh`,
    shin: `${name}Shin`,
    foot: `${name}Foot`,
  };
}

export const LEFT = createSide('left', 1);
export const RIGHT = createSide('right', -1);

/** Returns the unit vector from the shoulder to the wrist in the rest pose. */
export function getArmRestDirection(side) {
  return new Vector3(side.sign * Math.sin(ARM.restAngle), -Math.cos(ARM.restAngle), 0);
}

function createLimbBones(side) {
  const getArmJoint = (shoulderDistance) =>
    new Vector3(side.sign * ARM.offsetX, ARM.shoulderY, 0).addScaledVector(
      getArmRestDirection(side),
      shoulderDistance,
    );
  const getLegJoint = (y) => new Vector3(side.sign * LEG.offsetX, y, 0);
  return [
    { name: side.upperArm, parent: 'chest', joint: getArmJoint(0) },
    { name: side.forearm, parent: side.upperArm, joint: getArmJoint(ARM.upperArmLength) },
    { name: side.forearmTwist, parent: side.forearm, joint: getArmJoint(ARM.upperArmLength) },
    { name: side.hand, parent: side.forearm, joint: getArmJoint(ARM.length) },
    { name: side.thigh, parent: 'pelvis', joint: getLegJoint(LEG.hipY) },
    { name: side.shin, parent: side.thigh, joint: getLegJoint(LEG.kneeY) },
    { name: side.foot, parent: side.shin, joint: getLegJoint(LEG.ankleY) },
  ];
}

/** Parents precede their children. `joint` is the rest position in model space. */
export const BONES = [
  { name: 'pelvis', parent: 'root', joint: new Vector3(0, 0.87, 0) },
  { name: 'chest', parent: 'pelvis', joint: new Vector3(0, 1.03, 0) },
  { name: 'head', parent: 'chest', joint: new Vector3(0, 1.4, -0.005), scale: 1.06 },
  ...createLimbBones(LEFT),
  ...createLimbBones(RIGHT),
];

export const BONE_INDEX = Object.fromEntries(BONES.map(({ name }, index) => [name, index]));

/** Returns, for each bone, the matrix from rest positions to positions in `pose`. */
export function computeSkinMatrices(pose) {
  const matrixByName = { root: new Matrix4().makeTranslation(pose.rootOffset) };
  for (const { name, parent, joint, scale = 1 } of BONES) {
    matrixByName[name] = new Matrix4()
      .compose(joint, pose.rotations[name], new Vector3().setScalar(scale))
      .multiply(new Matrix4().makeTranslation(joint.clone().negate()))
      .premultiply(matrixByName[parent]);
  }
  return BONES.map(({ name }) => matrixByName[name]);
}

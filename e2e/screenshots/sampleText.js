/** A display name of the maximum length. */
export const LONG_NAME = 'Anastasia Konstantinopoulou-Reid';
export const ARABIC_NAME = 'مينا رشيد';
export const JAPANESE_NAME = '佐藤 美咲';

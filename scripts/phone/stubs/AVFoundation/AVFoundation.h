#pragma once

#import <AudioToolbox/AudioToolbox.h>
#import <Foundation/Foundation.h>

typedef unsigned int AVAudioFrameCount;

@interface AVAudioFormat : NSObject
@property(readonly) double sampleRate;
- (instancetype)initStandardFormatWithSampleRate:(double)sampleRate
                                        channels:(unsigned int)channelCount;
@end

@interface AVAudioNode : NSObject
- (AVAudioFormat*)outputFormatForBus:(NSUInteger)bus;
@end

typedef OSStatus (^AVAudioSourceNodeRenderBlock)(BOOL* isSilence, const AudioTimeStamp* timestamp,
                                                 AVAudioFrameCount frameCount,
                                                 AudioBufferList* outputData);

@interface AVAudioSourceNode : AVAudioNode
- (instancetype)initWithFormat:(AVAudioFormat*)format
                   renderBlock:(AVAudioSourceNodeRenderBlock)block;
@end

extern const NSNotificationName AVAudioEngineConfigurationChangeNotification;

@interface AVAudioEngine : NSObject
@property(readonly) AVAudioNode* mainMixerNode;
@property(readonly) AVAudioNode* outputNode;
- (void)attachNode:(AVAudioNode*)node;
- (void)connect:(AVAudioNode*)source to:(AVAudioNode*)destination format:(AVAudioFormat*)format;
- (BOOL)startAndReturnError:(NSError**)error;
- (void)stop;
@end

extern NSString* const AVAudioSessionCategoryPlayback;
extern NSString* const AVAudioSessionInterruptionTypeKey;
extern NSString* const AVAudioSessionRouteChangeReasonKey;
extern const NSNotificationName AVAudioSessionInterruptionNotification;
extern const NSNotificationName AVAudioSessionMediaServicesWereResetNotification;
extern const NSNotificationName AVAudioSessionRouteChangeNotification;

enum AVAudioSessionInterruptionType : NSUInteger { AVAudioSessionInterruptionTypeBegan };
enum AVAudioSessionRouteChangeReason : NSUInteger {
  AVAudioSessionRouteChangeReasonOldDeviceUnavailable
};
enum AVAudioSessionSetActiveOptions : NSUInteger {
  AVAudioSessionSetActiveOptionNotifyOthersOnDeactivation
};

@interface AVAudioSession : NSObject
@property(readonly) NSTimeInterval IOBufferDuration;
@property(readonly) NSTimeInterval outputLatency;
@property(readonly, getter=isOtherAudioPlaying) BOOL otherAudioPlaying;
+ (AVAudioSession*)sharedInstance;
- (BOOL)setActive:(BOOL)isActive error:(NSError**)error;
- (BOOL)setActive:(BOOL)isActive
      withOptions:(AVAudioSessionSetActiveOptions)options
            error:(NSError**)error;
- (BOOL)setCategory:(NSString*)category error:(NSError**)error;
- (BOOL)setPreferredIOBufferDuration:(NSTimeInterval)duration error:(NSError**)error;
@end

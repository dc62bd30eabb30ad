#pragma once

#import <Foundation/Foundation.h>
#include <stdint.h>

typedef int OSStatus;
typedef unsigned int UInt32;
enum : OSStatus { noErr, kAudioUnitErr_FormatNotSupported, kAudioUnitErr_TooManyFramesToProcess };

struct AudioTimeStamp {
  double mSampleTime;
};

struct AudioBuffer {
  UInt32 mDataByteSize;
  void* mData;
};

struct AudioBufferList {
  UInt32 mNumberBuffers;
  AudioBuffer mBuffers[1];
};

struct AudioComponentDescription {};
typedef UInt32 AudioComponentInstantiationOptions;
typedef UInt32 AudioUnitRenderActionFlags;
typedef uint32_t AUAudioFrameCount;
typedef OSStatus AUAudioUnitStatus;

enum AURenderEventType : uint8_t { AURenderEventMIDI };

union AURenderEvent {
  struct {
    AURenderEvent* next;
    int64_t eventSampleTime;
    AURenderEventType eventType;
  } head;
  struct {
    uint8_t data[3];
  } MIDI;
};

typedef void (^AURenderPullInputBlock)();
typedef AUAudioUnitStatus (^AUInternalRenderBlock)(AudioUnitRenderActionFlags* flags,
                                                   const AudioTimeStamp* timestamp,
                                                   AUAudioFrameCount frameCount,
                                                   NSInteger busNumber, AudioBufferList* output,
                                                   const AURenderEvent* events,
                                                   AURenderPullInputBlock pullInput);

typedef NSUInteger AUHostTransportStateFlags;
enum : AUHostTransportStateFlags { AUHostTransportStateMoving, AUHostTransportStateRecording };

typedef BOOL (^AUHostTransportStateBlock)(AUHostTransportStateFlags* flags, double* samplePosition,
                                          double* cycleStartBeat, double* cycleEndBeat);
typedef BOOL (^AUHostMusicalContextBlock)(double* tempo, double* numerator, NSInteger* denominator,
                                          double* beatPosition, NSInteger* offsetToNextBeat,
                                          double* downbeatPosition);

@class AUAudioUnit;
@class AVAudioFormat;

enum AUAudioUnitBusType : NSInteger { AUAudioUnitBusTypeOutput };

@interface AUAudioUnitBus : NSObject
@property(nonatomic, readonly) AVAudioFormat* format;
@property(nonatomic) NSArray<NSNumber*>* supportedChannelCounts;
- (instancetype)initWithFormat:(AVAudioFormat*)format error:(NSError**)error;
@end

@interface AUAudioUnitBusArray : NSObject
- (instancetype)initWithAudioUnit:(AUAudioUnit*)owner
                          busType:(AUAudioUnitBusType)busType
                           busses:(NSArray<AUAudioUnitBus*>*)busses;
@end

@interface AUAudioUnit : NSObject
@property(nonatomic, readonly) NSArray<NSNumber*>* channelCapabilities;
@property(nonatomic, copy) NSDictionary<NSString*, id>* fullState;
@property(nonatomic, readonly) AUInternalRenderBlock internalRenderBlock;
@property(nonatomic) AUAudioFrameCount maximumFramesToRender;
@property(nonatomic, copy) AUHostMusicalContextBlock musicalContextBlock;
@property(nonatomic, readonly) AUAudioUnitBusArray* outputBusses;
@property(nonatomic, copy) AUHostTransportStateBlock transportStateBlock;
- (instancetype)initWithComponentDescription:(AudioComponentDescription)description
                                     options:(AudioComponentInstantiationOptions)options
                                       error:(NSError**)error;
- (BOOL)allocateRenderResourcesAndReturnError:(NSError**)error;
- (void)deallocateRenderResources;
@end

#pragma once

#import <Foundation/Foundation.h>

extern const NSNotificationName UIApplicationDidBecomeActiveNotification;
extern const NSNotificationName UIApplicationDidEnterBackgroundNotification;

@interface UIApplication : NSObject
@property(class, readonly) UIApplication* sharedApplication;
@property(getter=isIdleTimerDisabled) BOOL idleTimerDisabled;
@end
